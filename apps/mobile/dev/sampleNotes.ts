import type { Services } from '../src/services/createServices';
import { addNotes } from './noteBuilder';

export async function addSampleNotes(services: Services): Promise<void> {
  await addNotes(services, [
    { title: 'Groceries', items: ['Lemons', '[x] Oat milk'], colour: 'yellow' },
  ]);
}
