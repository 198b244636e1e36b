import { describeBadInput } from './badInput';

describeBadInput('sqlite');
