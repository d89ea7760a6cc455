import fc from 'fast-check';

import { loadSqlEngine } from '../../dev/stand-ins/sql-engine';

fc.configureGlobal({ seed: 1448 });

beforeAll(() => loadSqlEngine());
