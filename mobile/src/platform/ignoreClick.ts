/** Keeps a drag that has just ended from also counting as a tap. Phones do so themselves. */
export function ignoreClick(): void {}
