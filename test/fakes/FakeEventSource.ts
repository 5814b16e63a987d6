/** Delivers an event that has no listener yet to the first subscriber, as a cold start does. */
export class FakeEventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private readonly undeliveredEvents: Event[] = [];

  addListener(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    for (const event of this.undeliveredEvents.splice(0)) listener(event);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    if (this.listeners.size === 0) this.undeliveredEvents.push(event);
    for (const listener of this.listeners) listener(event);
  }
}
