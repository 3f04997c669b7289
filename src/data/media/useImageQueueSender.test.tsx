import { act } from '@testing-library/react-native';
import { advanceTime, buildErrorResponse, renderScreen, TEST_ACCOUNT } from '../../../dev/testing/render';
import { useAppStore } from '../store/hooks';
import { imageQueued, PROFILE_PHOTO_TARGET } from './imageQueueSlice';
import { INITIAL_RETRY_DELAY_MS, useImageQueueSender } from './useImageQueueSender';

jest.setTimeout(60_000);

const IMAGE = { uri: 'data:image/png;base64,AA==', mimeType: 'image/png', fileName: 'photo.png' };

async function renderSender(respondToUpload) {
  let store;
  function Sender() {
    store = useAppStore();
    useImageQueueSender();
    return null;
  }
  const { api } = await renderScreen(<Sender />, {
    api: { 'POST /media': respondToUpload, 'PUT /me/photo': TEST_ACCOUNT },
    setUpServices: services =>
      (services.imagePicker.appendImage = async (form, fieldName) => form.append(fieldName, 'image')),
  });
  const listBodies = route => api.requests.filter(request => request.route === route).map(request => request.body);
  return {
    async queueImage(image = IMAGE) {
      act(() => void store.dispatch(imageQueued({ target: PROFILE_PHOTO_TARGET, image })));
      await advanceTime(100);
    },
    countUploads: () => listBodies('POST /media').length,
    listEntries: () => store.getState().imageQueue.entries,
    listAssignedUrls: () => listBodies('PUT /me/photo').map(body => body.photoUrl),
  };
}

it('retries an upload that the server failed', async () => {
  const responses = [buildErrorResponse(500, 'INTERNAL_ERROR'), { url: '/media/1' }];
  const sender = await renderSender(() => responses.shift());

  await sender.queueImage();
  await advanceTime(INITIAL_RETRY_DELAY_MS);

  expect(sender.listAssignedUrls()).toEqual(['/media/1']);
});

it('does not retry an image that the server refused', async () => {
  const sender = await renderSender(buildErrorResponse(415, 'IMAGE_FORMAT_UNSUPPORTED'));

  await sender.queueImage();
  await advanceTime(10 * INITIAL_RETRY_DELAY_MS);

  expect(sender.countUploads()).toBe(1);
});

it('assigns only the newer image when it replaces one that is uploading', async () => {
  const urls = ['/media/older', '/media/newer'];
  const sender = await renderSender(
    () => new Promise(resolve => setTimeout(() => resolve({ url: urls.shift() }), 5000)),
  );

  await sender.queueImage();
  await sender.queueImage();
  await advanceTime(11_000);

  expect(sender.listAssignedUrls()).toEqual(['/media/newer']);
});

it('removes the image without an upload', async () => {
  const sender = await renderSender(null);

  await sender.queueImage(null);

  expect([sender.countUploads(), sender.listAssignedUrls()]).toEqual([0, [null]]);
});

it('keeps the reason but not the data of a refused image', async () => {
  const sender = await renderSender(buildErrorResponse(415, 'IMAGE_FORMAT_UNSUPPORTED'));

  await sender.queueImage();

  expect(sender.listEntries()).toMatchObject([{ image: null, rejection: { code: 'IMAGE_FORMAT_UNSUPPORTED' } }]);
});
