const TIME_SLICE_MS = 50;

let sliceStartMs = 0;

/** Await it between the steps of a long computation, so that touches and other requests are handled meanwhile. */
export async function yieldToEventLoop(): Promise<void> {
  if (Math.abs(Date.now() - sliceStartMs) > TIME_SLICE_MS) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
}
