const { parseArgs } = require('node:util');
const { runExpo } = require('./runExpo');

const { port } = parseArgs({
  options: { port: { type: 'string', default: '8081' } },
}).values;

console.log(`Browser preview: http://localhost:${port}`);
runExpo(['start', '--offline', '--port', port]);
