import './childProcess';

export { readProduct } from '../../product/readProduct';
export { writeScript } from '../../script/writeScript';
