export class Tally extends Map<string, number> {
  of(name: string) {
    return this.get(name) ?? 0;
  }

  add(name: string, count = 1) {
    this.set(name, this.of(name) + count);
  }
}
