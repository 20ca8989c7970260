import type { Urgency } from './announcer';

const LINGER_MS = 7000;

// Screen readers follow a live region only if it was there before its text, so one is kept ready.
// Its shadow root keeps the second copy of each text out of the page's own.
const host = document.body.appendChild(document.createElement('div'));
const region = host.attachShadow({ mode: 'closed' }).appendChild(document.createElement('div'));
region.ariaLive = 'polite';
Object.assign(host.style, { position: 'fixed', top: '0', clipPath: 'inset(50%)' });

export function announce(text: string, urgency: Urgency): void {
  // An element with the role of alert is read out as it appears.
  if (urgency === 'alert') return;
  const line = region.appendChild(document.createElement('div'));
  line.textContent = text;
  setTimeout(() => line.remove(), LINGER_MS);
}
