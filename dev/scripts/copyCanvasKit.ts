import { cpSync } from 'node:fs';
import path from 'node:path';

// Expo serves dev/public/ as static files, from which browser/loadCanvasKit.ts loads Skia's web backend.
const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
cpSync(sourceDirectory, path.join(__dirname, '../public'), { recursive: true });
