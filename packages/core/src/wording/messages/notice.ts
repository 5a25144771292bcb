export const en = {
  title: 'Your last three days differ from your usual',
  reliever: 'Reliever: {{recent}} puffs a day; usually {{usual}}',
  nightWaking: 'Woken on {{days}} of {{of}} nights; before, on {{usualDays}} of {{usualOf}}',
  symptoms: 'Symptoms on {{days}} of {{of}} days; before, on {{usualDays}} of {{usualOf}}',
  strongerSymptoms: 'Symptoms stronger than usual',
  peakFlow: 'Lowest peak flow about {{recent}} a day; usually {{usual}}',
  openPlan: 'Open my plan',
  hide: 'Hide for a week',
  name: 'Early notice',
  how: 'The app compares your last three days with your four weeks before them: reliever, night waking, symptoms and peak flow. Home shows a card when two of them are clearly worse together, or when reliever use or peak flow alone is far worse. It misses some attacks, so no card never means that all is well.',
  tooLittle:
    'Too little to go on: it needs entries on {{recent}} of the last three days, and on {{usual}} days in the four weeks before.',
};

export const de: typeof en = {
  title: 'Ihre letzten drei Tage weichen vom Üblichen ab',
  reliever: 'Bedarfsspray: {{recent}} Hübe am Tag; sonst {{usual}}',
  nightWaking: 'In {{days}} von {{of}} Nächten aufgewacht; davor in {{usualDays}} von {{usualOf}}',
  symptoms: 'Beschwerden an {{days}} von {{of}} Tagen; davor an {{usualDays}} von {{usualOf}}',
  strongerSymptoms: 'Beschwerden stärker als sonst',
  peakFlow: 'Niedrigster Peak-Flow am Tag etwa {{recent}}; sonst {{usual}}',
  openPlan: 'Meinen Plan öffnen',
  hide: 'Eine Woche ausblenden',
  name: 'Früher Hinweis',
  how: 'Die App vergleicht Ihre letzten drei Tage mit den vier Wochen davor: Bedarfsspray, nächtliches Aufwachen, Beschwerden und Peak-Flow. Auf der Startseite erscheint eine Karte, wenn zwei davon zugleich deutlich schlechter sind oder Bedarfsspray oder Peak-Flow allein viel schlechter. Manche Anfälle bemerkt sie nicht; keine Karte heißt also nie, dass alles in Ordnung ist.',
  tooLittle:
    'Noch zu wenige Einträge: Nötig sind {{recent}} der letzten drei Tage und {{usual}} Tage in den vier Wochen davor.',
};
