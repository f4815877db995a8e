/** An error whose message is written for the user. One made from another keeps it as `cause`. */
export class Refusal extends Error {
  override name = 'Refusal';
}

export function messageOf(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
