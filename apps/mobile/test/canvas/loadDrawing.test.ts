import { serializeDrawing } from '../../src/domain/canvas/drawingFormat';
import { loadDrawing } from '../../src/services/canvas/loadDrawing';
import { createSignedInDevices, setUpTestServer, syncDevices } from '../support/signedInDevices';
import { createTestDevice } from '../support/testDevice';

const server = setUpTestServer();

test('downloads the strokes of a drawing from another device', async () => {
  const strokes = [
    { tool: 'pen', colour: '#000000', width: 70, hasPressure: false, points: [[5, 9, 0.5]] },
  ];
  const [phone, tablet] = await createSignedInDevices(server);
  const note = await phone.addNote({ title: 'Sketch' });
  await phone.adapters.fileStore.writeBytes('capture.png', Buffer.from('image'));
  const attachment = await phone.media.saveDrawing(note.id, {
    pngUri: await phone.adapters.fileStore.resolveUri('capture.png'),
    strokesJson: serializeDrawing(strokes),
    replacedAttachmentId: null,
  });
  await syncDevices(phone, tablet);
  await phone.media.ensureUploaded(attachment);

  expect(await loadDrawing(tablet, note.id, attachment.id)).toEqual(strokes);
});

test('says so when the drawing has been removed', async () => {
  const device = await createTestDevice();
  const note = await device.addNote({ title: 'Sketch' });
  await expect(loadDrawing(device, note.id, 'missing')).rejects.toThrow('no longer in this note');
});
