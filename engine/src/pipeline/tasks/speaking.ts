import './childProcess';

export { makeVoiceover } from '../../voice/makeVoiceover';
