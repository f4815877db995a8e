/** An element of `public/index.html`. */
export function element<Found extends HTMLElement>(id: string): Found {
  return document.getElementById(id) as Found;
}

const TAP_SLOP = 20;

/** As on a phone, a swipe that ends on the control where it began is no tap. */
export function ignoreClicksAfterDrags(): void {
  let down: PointerEvent | undefined;
  addEventListener('pointerdown', (event) => (down = event), true);
  function swallow(click: MouseEvent): void {
    if (down && click.detail > 0 && Math.hypot(click.x - down.x, click.y - down.y) > TAP_SLOP)
      click.stopPropagation();
  }
  addEventListener('click', swallow, true);
}

/** As on a phone, a drag selects no label. With `user-select`, Chromium searches the page in every frame. */
export function selectOnlyInFields(): void {
  addEventListener('selectstart', (event) => {
    if (!(event.target as Element).matches?.('input, textarea')) event.preventDefault();
  });
}
