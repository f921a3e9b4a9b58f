import './childProcess';
import { readProduct as read } from '../../product/readProduct';
import { writeScript as write } from '../../script/writeScript';
import { keepingCauses } from './causes';

export const readProduct = keepingCauses(read);
export const writeScript = keepingCauses(write);
