import { SellerTable, type NewRow, type Row } from './table';

/** Numbers that a used track has passed: another system's, or those lost with a restored backup. */
export class LostNumbers extends SellerTable<'lostNumbers'> {
  protected readonly name = 'lostNumbers';

  in(period: string): Promise<Row<'lostNumbers'>[]> {
    return this.rows().whereRaw('track_id in (select id from tracks where period = ?)', [period]);
  }

  add(ranges: NewRow<'lostNumbers'>[]): Promise<void> {
    return this.insert(ranges);
  }

  /** For a track that goes back to this number. */
  async regainFrom(trackId: string, freeNo: number): Promise<void> {
    const regained = this.rows().where({ trackId }).where('endNo', '>=', freeNo);
    await regained.clone().where('startNo', '>=', freeNo).delete();
    await regained.update({ endNo: freeNo - 1 });
  }
}
