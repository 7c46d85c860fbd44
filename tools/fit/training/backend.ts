import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs';

export async function initializeBackend(): Promise<void> {
  tf.enableProdMode();
  if (!(await tf.setBackend('wasm')))
    throw new Error('The TensorFlow.js wasm backend failed to start');
}
