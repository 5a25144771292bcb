export const en = {
  tagline: 'Peak flow, symptoms and medicines in one place, and a clear PDF for your doctor.',
  disclaimer: {
    title: 'Medical disclaimer',
    short: 'This app gives no diagnosis and does not replace a doctor. It is not a medical device.',
    facts:
      'The app shows facts about what you record. It never works out a dose, and a good value does not mean that all is well.',
    plan: 'Follow the plan that you agreed with your doctor, and do not change a medicine because of this app. If you are very short of breath, call the emergency number, whatever the app shows.',
    accept: 'I understand',
    needed: 'Confirm this first.',
    acceptedOn: 'You accepted this on {{date}}.',
  },
  withoutAccount: 'Continue without an account',
  sample: 'Look around with a sample diary',
  onboarding: {
    step: 'Step {{step}} of {{steps}}',
    best: {
      title: 'Your personal best',
      body: 'Your highest peak flow while your asthma was quiet. With it, each reading gets a green, yellow or red zone. You can add it later.',
    },
    height: {
      title: 'Your height',
      body: 'It goes on the PDF, where it helps your doctor to judge your values.',
    },
  },
};

export const de: typeof en = {
  tagline: 'Peak-Flow, Beschwerden und Medikamente an einem Ort, und ein klares PDF für die Arztpraxis.',
  disclaimer: {
    title: 'Medizinischer Hinweis',
    short: 'Diese App stellt keine Diagnose und ersetzt keinen Arztbesuch. Sie ist kein Medizinprodukt.',
    facts:
      'Die App zeigt Fakten zu Ihren Einträgen. Sie berechnet nie eine Dosis, und ein guter Wert heißt nicht, dass alles in Ordnung ist.',
    plan: 'Folgen Sie Ihrem ärztlichen Plan und ändern Sie kein Medikament wegen dieser App. Rufen Sie bei starker Atemnot den Notruf, egal was die App anzeigt.',
    accept: 'Ich habe das verstanden',
    needed: 'Bestätigen Sie das zuerst.',
    acceptedOn: 'Von Ihnen bestätigt am {{date}}.',
  },
  withoutAccount: 'Ohne Konto weiter',
  sample: 'Mit einem Beispiel-Tagebuch umsehen',
  onboarding: {
    step: 'Schritt {{step}} von {{steps}}',
    best: {
      title: 'Ihr persönlicher Bestwert',
      body: 'Ihr höchster Peak-Flow in einer beschwerdefreien Zeit. Mit ihm bekommt jeder Messwert eine grüne, gelbe oder rote Zone. Sie können ihn später eintragen.',
    },
    height: {
      title: 'Ihre Größe',
      body: 'Sie steht im PDF und hilft der Arztpraxis, Ihre Werte einzuordnen.',
    },
  },
};
