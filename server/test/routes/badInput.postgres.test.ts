import { describeBadInput } from './badInput';

describeBadInput('postgres');
