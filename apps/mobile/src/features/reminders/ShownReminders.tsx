/** A phone shows its own notifications. */
export const ShownReminders = () => null;
