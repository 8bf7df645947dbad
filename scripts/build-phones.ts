import { expoExport } from './expo';

// Hermes has no compiler for Arm Linux, and plain JavaScript shows just as well that every import resolves.
expoExport('dist/phones', ['--platform', 'ios', '--platform', 'android', '--no-bytecode']);
