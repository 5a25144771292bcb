/** Import this only when a file is read or written: it brings the zip, XML and CSV libraries. */
export { openBackup } from '@asthma-diary/exchange/backup/openBackup';
export { writeBackup } from '@asthma-diary/exchange/backup/writeBackup';
export { fhirBundle } from '@asthma-diary/exchange/export/fhir';
export { tidyCsv } from '@asthma-diary/exchange/export/tidyCsv';
export { openImport } from '@asthma-diary/exchange/import/openImport';
