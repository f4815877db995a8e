/** An element of `public/index.html`. */
export function element<Found extends HTMLElement>(id: string): Found {
  return document.getElementById(id) as Found;
}
