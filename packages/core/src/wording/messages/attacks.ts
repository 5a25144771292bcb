export const en = {
  title: 'Attacks',
  record: 'Record an attack',
  edit: 'Edit attack',
  what: 'What happened?',
  type: { steroidCourse: 'Steroid course', urgentVisit: 'Urgent visit', admission: 'Hospital stay' },
  explain:
    'A course of steroid tablets, an unplanned visit to a doctor or emergency department, or a stay in hospital. Record each by itself.',
  firstDay: 'First day',
  length: 'How long',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  none: 'none recorded',
};

export const de: typeof en = {
  title: 'Anfälle',
  record: 'Anfall eintragen',
  edit: 'Anfall bearbeiten',
  what: 'Was ist passiert?',
  type: { steroidCourse: 'Kortisonstoß', urgentVisit: 'Akutbesuch', admission: 'Krankenhaus' },
  explain:
    'Eine Behandlung mit Kortisontabletten, ein ungeplanter Besuch in Praxis oder Notaufnahme oder ein Aufenthalt im Krankenhaus. Tragen Sie jedes einzeln ein.',
  firstDay: 'Erster Tag',
  length: 'Dauer',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  none: 'keine eingetragen',
};
