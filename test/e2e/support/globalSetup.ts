export { startWebStack as default } from '../../support/webApp';
