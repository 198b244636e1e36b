import { fromSql } from './migration';

export default fromSql(`

`);
