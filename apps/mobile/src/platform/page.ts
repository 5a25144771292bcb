/** What only a web page needs to be told. */

export function setPageLanguage(_language: string): void {}

export function setPageTitle(_title: string): void {}
