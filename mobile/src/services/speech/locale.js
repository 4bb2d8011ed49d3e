export const deviceLocale = () => new Intl.DateTimeFormat().resolvedOptions().locale;

export const languageOf = (locale) => locale.split(/[-_]/)[0].toLowerCase();
