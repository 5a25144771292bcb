export const en = {
  title: 'Premium',
  headline: 'Less typing, fewer mix-ups',
  once: 'One purchase, no subscription.',
  scan: { title: 'Scan a pack', body: 'Its code fills in the medicine and the expiry date.' },
  photos: { title: 'Medicine photos', body: 'See at a glance which inhaler is which.' },
  free: 'The diary, reminders, the emergency plan, the PDF and all exports are always free.',
  asking: 'Asking the store …',
  buy: 'Buy for {{price}}',
  restore: 'Restore purchase',
  unlocked: 'Premium is unlocked',
  active: 'Unlocked',
  thanks: 'Thank you for supporting the diary.',
  outcome: {
    cancelled: 'The purchase was cancelled. Nothing was charged.',
    pending: 'The purchase is waiting for approval or payment. Premium unlocks by itself once it is through.',
    failed: 'The purchase did not go through. If you were charged, choose “Restore purchase”.',
    refused: 'The store did not confirm this purchase. It may have been refunded.',
    unreachable:
      'Purchases cannot be checked right now. If you have paid, premium unlocks as soon as they can.',
    none: 'No purchase was found.',
    noPrice: 'The store cannot be reached.',
  },
  noStore: {
    title: 'Premium is sold in the phone app',
    body: 'Buy it there while you are signed in, and it is unlocked here too.',
  },
  sandbox: {
    title: 'Sandbox store',
    body: 'This is a test purchase. No money is charged.',
    confirm: 'Buy in the sandbox',
  },
};

export const de: typeof en = {
  title: 'Premium',
  headline: 'Weniger tippen, nichts verwechseln',
  once: 'Einmal kaufen, kein Abo.',
  scan: { title: 'Packung scannen', body: 'Der Code trägt Medikament und Verfallsdatum ein.' },
  photos: { title: 'Fotos der Medikamente', body: 'Auf einen Blick sehen, welches Spray welches ist.' },
  free: 'Tagebuch, Erinnerungen, Notfallplan, PDF und alle Exporte bleiben immer kostenlos.',
  asking: 'Der Store wird gefragt …',
  buy: 'Für {{price}} kaufen',
  restore: 'Kauf wiederherstellen',
  unlocked: 'Premium ist freigeschaltet',
  active: 'Freigeschaltet',
  thanks: 'Danke, dass Sie das Tagebuch unterstützen.',
  outcome: {
    cancelled: 'Der Kauf wurde abgebrochen. Es wurde nichts berechnet.',
    pending: 'Der Kauf wartet auf Freigabe oder Zahlung. Danach wird Premium von selbst freigeschaltet.',
    failed: 'Der Kauf hat nicht geklappt. Wurde etwas abgebucht, wählen Sie „Kauf wiederherstellen“.',
    refused: 'Der Store hat diesen Kauf nicht bestätigt. Vielleicht wurde er erstattet.',
    unreachable:
      'Käufe lassen sich gerade nicht prüfen. Haben Sie bezahlt, wird Premium freigeschaltet, sobald das wieder geht.',
    none: 'Es wurde kein Kauf gefunden.',
    noPrice: 'Der Store ist nicht erreichbar.',
  },
  noStore: {
    title: 'Premium gibt es in der Handy-App',
    body: 'Kaufen Sie es dort mit Ihrem Konto, dann gilt es auch hier.',
  },
  sandbox: {
    title: 'Sandbox-Store',
    body: 'Dies ist ein Testkauf. Es wird nichts berechnet.',
    confirm: 'In der Sandbox kaufen',
  },
};
