import { fingerDown, fingerUp } from '../../../services/lull';
import { HOLD_MS, Press, PRESSED_OPACITY, type Point, type TouchTarget } from './press';

/*
 * A browser makes no click while two fingers are down, so the page follows each finger itself.
 * Touch events do it, because pointer events stop for every finger once one has scrolled.
 */

interface Area {
  element: HTMLElement;
  target: TouchTarget;
}

interface Finger {
  press: Press;
  area: Area | undefined;
  holding: ReturnType<typeof setTimeout>;
  /** No other finger has been down beside it, so the browser could make its click. */
  alone: boolean;
}

const MOUSE = -1;

const targets = new WeakMap<Element, TouchTarget>();
const fingers = new Map<number, Finger>();

export function setTarget(element: HTMLElement | null, target: TouchTarget): void {
  if (element) targets.set(element, target);
}

function areaAround(element: HTMLElement | null): Area | undefined {
  if (!element) return undefined;
  const target = targets.get(element);
  return target ? { element, target } : areaAround(element.parentElement);
}

function pointOf({ clientX, clientY }: Touch | PointerEvent): Point {
  return { x: clientX, y: clientY };
}

function release(area: Area | undefined): void {
  area?.element.style.removeProperty('opacity');
}

function begin(id: number, contact: Touch | PointerEvent): void {
  release(end(id)?.area);
  const area = areaAround(contact.target as HTMLElement);
  const press = new Press(pointOf(contact), area?.target.list);
  const holding = setTimeout(() => {
    release(area);
    if (press.hold()) area?.target.onHold?.();
  }, HOLD_MS);
  fingers.set(id, { press, area, holding, alone: true });
  if (!area) return;
  area.element.style.opacity = String(PRESSED_OPACITY);
  fingerDown();
}

function end(id: number): Finger | undefined {
  const finger = fingers.get(id);
  fingers.delete(id);
  clearTimeout(finger?.holding);
  if (finger?.area) fingerUp();
  return finger;
}

function touchStart({ changedTouches, touches }: TouchEvent): void {
  for (const touch of Array.from(changedTouches)) begin(touch.identifier, touch);
  if (touches.length > 1) fingers.forEach((finger) => (finger.alone = false));
}

function touchMove({ changedTouches }: TouchEvent): void {
  for (const touch of Array.from(changedTouches)) {
    fingers.get(touch.identifier)?.press.moveTo(pointOf(touch));
  }
}

function touchCancel({ changedTouches }: TouchEvent): void {
  for (const { identifier } of Array.from(changedTouches)) release(end(identifier)?.area);
}

/** Does what the browser would have done for a finger on its own. */
function click(element: EventTarget): void {
  if (element instanceof HTMLInputElement) element.focus();
  element.dispatchEvent(new MouseEvent('click', { bubbles: true, cancelable: true }));
}

function lift({ press, area, alone }: Finger, touch: Touch, event: TouchEvent): void {
  // Only the browser knows whether a finger has stopped a fling. Its click comes a little later.
  const leftToBrowser = alone && (!area || !event.cancelable || (press.isTap && !press.isStill));
  if (!leftToBrowser && event.cancelable) event.preventDefault();
  if (leftToBrowser || !press.isTap) return release(area);
  if (!area) return click(touch.target);
  void Promise.resolve(area.target.onTap()).finally(() => release(area));
}

function touchEnd(event: TouchEvent): void {
  for (const touch of Array.from(event.changedTouches)) {
    const finger = end(touch.identifier);
    if (finger) lift(finger, touch, event);
  }
}

function mouseDown(event: PointerEvent): void {
  if (event.pointerType === 'mouse' && event.button === 0) begin(MOUSE, event);
}

function mouseUp({ pointerType }: PointerEvent): void {
  const finger = pointerType === 'mouse' ? end(MOUSE) : undefined;
  release(finger?.area);
  if (!finger?.area || finger.press.isTap) return;
  // The click that follows a hold would mark the child again.
  const swallow = (event: Event): void => event.stopPropagation();
  document.addEventListener('click', swallow, true);
  setTimeout(() => document.removeEventListener('click', swallow, true));
}

/** Returns a function that stops it. */
export function watchFingers(): () => void {
  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  document.addEventListener('touchstart', touchStart, options);
  document.addEventListener('touchmove', touchMove, options);
  document.addEventListener('touchend', touchEnd, options);
  document.addEventListener('touchcancel', touchCancel, options);
  document.addEventListener('pointerdown', mouseDown, options);
  document.addEventListener('pointerup', mouseUp, options);
  return () => {
    watching.abort();
    [...fingers.keys()].forEach(end);
  };
}
