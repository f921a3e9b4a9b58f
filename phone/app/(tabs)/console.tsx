export { ConsoleScreen as default } from '../../src/console/consoleScreen';
