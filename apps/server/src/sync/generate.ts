import { writeFileSync } from 'node:fs';
import { RECORDS_SQL_FILE, recordsSql } from './recordsSql';

writeFileSync(RECORDS_SQL_FILE, recordsSql());
