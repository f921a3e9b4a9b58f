export { Bars as BarChart } from './bars';
