export interface Favourite {
  dsoId: string;
  /** ISO 8601 instant in UTC. */
  addedAt: string;
}
