const PHONE_SIZE = { width: 390, height: 844 };
/** The bezel and a margin around it, for both sides together. */
const FRAME_ALLOWANCE_PIXELS = 56;
const MIN_DESKTOP_WIDTH = 600;

export function shouldShowPhoneFrame(query: URLSearchParams): boolean {
  const hasTouch = navigator.maxTouchPoints > 0 && matchMedia('(pointer: coarse)').matches;
  return query.get('frame') !== 'none' && !hasTouch && window.innerWidth >= MIN_DESKTOP_WIDTH;
}

/** Loads the page again in an iframe, where the window has the dimensions of a phone. */
export function showPhoneFrame(): void {
  const url = new URL(window.location.href);
  url.searchParams.set('frame', 'none');

  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = document.title;
  frame.allow = 'autoplay; camera; microphone';
  frame.width = String(PHONE_SIZE.width);
  frame.height = String(PHONE_SIZE.height);
  frame.src = url.href;

  function fitFrameToWindow(): void {
    const scale = Math.min(1, window.innerHeight / (PHONE_SIZE.height + FRAME_ALLOWANCE_PIXELS));
    frame.style.transform = `translate(-50%, -50%) scale(${scale})`;
  }

  fitFrameToWindow();
  window.addEventListener('resize', fitFrameToWindow);
  document.body.classList.add('framed');
  document.body.append(frame);
}
