export const unreleasedObjects = new Set<SharedObject>();

/** An object that holds native memory until `release()`, and cannot be used afterwards. */
export class SharedObject {
  constructor() {
    unreleasedObjects.add(this);
  }

  release() {
    unreleasedObjects.delete(this);
  }

  assertNotReleased() {
    if (!unreleasedObjects.has(this)) throw new Error(`${this.constructor.name} was already released`);
  }
}
