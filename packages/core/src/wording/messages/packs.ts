export const en = {
  scan: {
    title: 'Scan code',
    viewfinder: 'Camera picture',
    aim: 'Hold the pack’s square code or its bar code in the frame.',
    notAPack: 'That is not a medicine’s code, or it was misread. Try another code on the pack.',
    noCamera: 'The camera could not be started. Enter the medicine by hand.',
    lightOn: 'Turn the light on',
    lightOff: 'Turn the light off',
    lookingUp: 'Looking up the code …',
    listed: 'This medicine is in your list.',
    listedUntil: 'This medicine is in your list. This pack expires on {{date}}.',
    recordPack: 'Record a new pack',
    unknown: 'This code is not known yet. Enter the medicine once, and it is recognised next time.',
  },
  denied: {
    title: 'The camera is not allowed',
    body: 'Scanning and photos need it. You can search for a medicine, or enter it by hand.',
    allow: 'Allow the camera',
  },
  photo: {
    title: 'Photo',
    all: 'At a glance',
    of: 'Photo of {{name}}',
    add: 'Add a photo',
    change: 'Change the photo',
    delete: 'Delete photo',
    deleteTitle: 'Delete this photo?',
    deleteBody: 'The medicine and its doses stay.',
  },
};

export const de: typeof en = {
  scan: {
    title: 'Code scannen',
    viewfinder: 'Kamerabild',
    aim: 'Halten Sie den quadratischen Code oder den Strichcode der Packung in den Rahmen.',
    notAPack:
      'Das ist kein Code eines Medikaments, oder er wurde falsch gelesen. Versuchen Sie einen anderen Code auf der Packung.',
    noCamera: 'Die Kamera ließ sich nicht starten. Geben Sie das Medikament von Hand ein.',
    lightOn: 'Licht einschalten',
    lightOff: 'Licht ausschalten',
    lookingUp: 'Der Code wird gesucht …',
    listed: 'Dieses Medikament steht in Ihrer Liste.',
    listedUntil: 'Dieses Medikament steht in Ihrer Liste. Die Packung ist verwendbar bis {{date}}.',
    recordPack: 'Neue Packung eintragen',
    unknown:
      'Dieser Code ist noch unbekannt. Geben Sie das Medikament einmal ein, dann wird es künftig erkannt.',
  },
  denied: {
    title: 'Die Kamera ist nicht erlaubt',
    body: 'Scannen und Fotos brauchen sie. Sie können ein Medikament suchen oder von Hand eingeben.',
    allow: 'Kamera erlauben',
  },
  photo: {
    title: 'Foto',
    all: 'Auf einen Blick',
    of: 'Foto von {{name}}',
    add: 'Foto hinzufügen',
    change: 'Foto ändern',
    delete: 'Foto löschen',
    deleteTitle: 'Dieses Foto löschen?',
    deleteBody: 'Das Medikament und seine Einnahmen bleiben.',
  },
};
