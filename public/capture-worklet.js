/** Collects the microphone's 128-sample render quanta into frames for the main thread. */
class CaptureProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.frame = new Float32Array(processorOptions.frameLength);
    this.sampleCount = 0;
    this.isStopRequested = false;
    this.port.onmessage = () => (this.isStopRequested = true);
  }

  process([[samples = []]]) {
    if (this.isStopRequested) {
      this.port.postMessage('stopped');
      return false;
    }
    for (const sample of samples) {
      this.frame[this.sampleCount++] = sample;
      if (this.sampleCount === this.frame.length) {
        this.port.postMessage(this.frame);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);
