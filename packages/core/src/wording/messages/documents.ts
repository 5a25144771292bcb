export const en = {
  title: 'Documents',
  add: 'Add document',
  edit: 'Edit document',
  editNamed: 'Rename or delete {{title}}',
  empty: {
    title: 'No documents yet',
    body: 'Add your emergency plan first. It then opens from every red reading, also offline.',
  },
  category: { emergencyPlan: 'Emergency plan', therapy: 'Therapy', finding: 'Finding', other: 'Other' },
  form: {
    file: 'File',
    photo: 'Photo',
    fileHint: 'PDF, JPEG or PNG, up to {{max}}',
    noFile: 'Choose a file or take a photo.',
    title: 'Title',
    noTitle: 'Enter a title.',
    category: 'Category',
    planHint: 'Emergency plans are kept on all your devices and open offline.',
  },
  deletion: { title: 'Delete this document?', body: 'The file is removed for good, from all your devices.' },
  openPlan: 'Open my emergency plan',
  view: {
    page: 'Page {{page}} of {{pages}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    offline: 'Connect to the internet to open this document. It then stays on this device.',
    notUploaded: 'The device on which it was added has not uploaded it yet. Open the app there.',
    failed: 'The download failed. Try again later.',
    cannotShow: 'This PDF cannot be shown here',
    cannotShowBody: 'It may be damaged or need a password. Another app may open it.',
    notHandedOver: 'That did not work. Try again.',
  },
};

export const de: typeof en = {
  title: 'Dokumente',
  add: 'Dokument hinzufügen',
  edit: 'Dokument bearbeiten',
  editNamed: '{{title}} umbenennen oder löschen',
  empty: {
    title: 'Noch keine Dokumente',
    body: 'Fügen Sie zuerst Ihren Notfallplan hinzu. Er öffnet sich dann bei jedem roten Wert, auch offline.',
  },
  category: { emergencyPlan: 'Notfallplan', therapy: 'Therapie', finding: 'Befund', other: 'Sonstiges' },
  form: {
    file: 'Datei',
    photo: 'Foto',
    fileHint: 'PDF, JPEG oder PNG, bis {{max}}',
    noFile: 'Wählen Sie eine Datei oder nehmen Sie ein Foto auf.',
    title: 'Titel',
    noTitle: 'Geben Sie einen Titel ein.',
    category: 'Kategorie',
    planHint: 'Notfallpläne liegen auf allen Ihren Geräten und öffnen sich auch offline.',
  },
  deletion: {
    title: 'Dieses Dokument löschen?',
    body: 'Die Datei wird endgültig entfernt, von allen Ihren Geräten.',
  },
  openPlan: 'Meinen Notfallplan öffnen',
  view: {
    page: 'Seite {{page}} von {{pages}}',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    offline:
      'Verbinden Sie sich mit dem Internet, um dieses Dokument zu öffnen. Danach bleibt es auf diesem Gerät.',
    notUploaded:
      'Das Gerät, auf dem es hinzugefügt wurde, hat es noch nicht hochgeladen. Öffnen Sie dort die App.',
    failed: 'Das Herunterladen ist fehlgeschlagen. Versuchen Sie es später erneut.',
    cannotShow: 'Dieses PDF lässt sich hier nicht anzeigen',
    cannotShowBody:
      'Vielleicht ist es beschädigt oder braucht ein Passwort. Eine andere App kann es womöglich öffnen.',
    notHandedOver: 'Das hat nicht geklappt. Versuchen Sie es erneut.',
  },
};
