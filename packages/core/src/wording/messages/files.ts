export const en = {
  takePhoto: 'Take a photo',
  choosePhoto: 'Pick a photo',
  chooseFile: 'Choose a file',
  preparing: 'Preparing the file …',
  problem: {
    empty: 'This file is empty. Save or download it again.',
    tooLarge: 'This file is too large: {{size}}. The limit is {{max}}.',
    unsupported: 'This is not a PDF, JPEG or PNG. Save it as one of these, or take a photo of it.',
    misnamed: 'This file is named as a {{named}} but is a {{actual}}. Correct the ending of its name.',
    notAsNamed: 'This file is named as a {{named}} but is not one. It may be damaged.',
    notAPicture: 'This is not a picture. Take or pick a photo.',
    damagedImage: 'This picture is damaged and cannot be opened.',
    heic: 'This HEIC photo cannot be opened here. Add it in the phone app, or save it as a JPEG.',
    notRead: 'This file could not be read. Try again.',
    cameraDenied: 'The camera is not allowed. Allow it in the device’s settings, or pick a photo.',
  },
  state: {
    waiting: 'Saved on this device, waiting to upload',
    uploading: 'Uploading',
    downloading: 'Downloading',
    absent: 'Not on this device yet',
    storageFull: 'Only on this device: your account’s storage is full',
    refused: 'Only on this device: the server did not take it',
  },
};

export const de: typeof en = {
  takePhoto: 'Foto aufnehmen',
  choosePhoto: 'Foto wählen',
  chooseFile: 'Datei wählen',
  preparing: 'Die Datei wird vorbereitet …',
  problem: {
    empty: 'Diese Datei ist leer. Speichern oder laden Sie sie noch einmal.',
    tooLarge: 'Diese Datei ist zu groß: {{size}}. Erlaubt sind {{max}}.',
    unsupported:
      'Das ist kein PDF, JPEG oder PNG. Speichern Sie es in einem dieser Formate oder fotografieren Sie es.',
    misnamed:
      'Diese Datei ist als {{named}} benannt, ist aber ein {{actual}}. Korrigieren Sie die Endung des Namens.',
    notAsNamed: 'Diese Datei ist als {{named}} benannt, ist aber keines. Vielleicht ist sie beschädigt.',
    notAPicture: 'Das ist kein Bild. Nehmen Sie ein Foto auf oder wählen Sie eines.',
    damagedImage: 'Dieses Bild ist beschädigt und lässt sich nicht öffnen.',
    heic: 'Dieses HEIC-Foto lässt sich hier nicht öffnen. Fügen Sie es in der Handy-App hinzu oder speichern Sie es als JPEG.',
    notRead: 'Diese Datei ließ sich nicht lesen. Versuchen Sie es erneut.',
    cameraDenied:
      'Die Kamera ist nicht erlaubt. Erlauben Sie sie in den Einstellungen des Geräts oder wählen Sie ein Foto.',
  },
  state: {
    waiting: 'Auf diesem Gerät gespeichert, wartet auf das Hochladen',
    uploading: 'Wird hochgeladen',
    downloading: 'Wird heruntergeladen',
    absent: 'Noch nicht auf diesem Gerät',
    storageFull: 'Nur auf diesem Gerät: Der Speicher Ihres Kontos ist voll',
    refused: 'Nur auf diesem Gerät: Der Server hat die Datei nicht angenommen',
  },
};
