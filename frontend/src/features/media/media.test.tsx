import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { createFakeServices, TEST_API_URL } from '@/testing/fakeServices';
import { renderScreen } from '@/testing/renderScreen';
import { neverReply, stubApi } from '@/testing/stubApi';

import { FormFileField } from './components/FormFileField';
import { FormImageField } from './components/FormImageField';
import { mediaUrlSchema } from './uploadField';
import { useSignedUrl } from './useSignedUrl';

const mockResize = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///original.heic', mimeType: 'image/heic' }],
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        width: 3024,
        height: 4032,
        saveAsync: async () => ({ uri: 'file:///resized.jpeg' }),
      }),
    }),
  },
}));

const schema = z.object({ url: mediaUrlSchema.nullable() });
const onSave = jest.fn();

function UploadForm({ UploadField, url }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { url } });
  return (
    <>
      <UploadField control={form.control} name="url" label="Attachment" />
      <Button label="Save" onPress={form.handleSubmit((values) => onSave(values.url))} />
    </>
  );
}

function renderForm(UploadField, url: string | null = null) {
  const services = createFakeServices();
  renderScreen(<UploadForm UploadField={UploadField} url={url} />, { services });
  return services.fileUploader.uploadFile;
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function pickPhoto(buttonName = 'Add a photo') {
  await pressButton(buttonName);
  await pressButton('Choose from library');
}

test('uploads the resized photo and saves its URL', async () => {
  const uploadFile = renderForm(FormImageField);

  await pickPhoto();
  await screen.findByRole('button', { name: 'Change' });
  await pressButton('Save');

  expect(mockResize).toHaveBeenCalledWith({ height: 2048 });
  expect(uploadFile.mock.calls[0][0].file).toMatchObject({
    uri: 'file:///resized.jpeg',
    mimeType: 'image/jpeg',
  });
  expect(onSave).toHaveBeenCalledWith('/media/uploaded');
});

test('explains a refused camera and offers the library', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  renderForm(FormImageField);

  await pressButton('Add a photo');
  await pressButton('Take a photo');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeOnTheScreen();
});

test('still shows the progress of an upload after a minute', async () => {
  renderForm(FormImageField).mockImplementation(({ onProgress }) => {
    onProgress(0.4);
    return neverReply();
  });

  await pickPhoto();
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('40%')).toBeOnTheScreen();
});

test('does not save the form during an upload', async () => {
  renderForm(FormImageField).mockImplementation(neverReply);

  await pickPhoto();
  await pressButton('Save');

  expect(await screen.findByText('Finish this upload or remove it first.')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('retries a failed upload under the same id', async () => {
  const uploadFile = renderForm(FormImageField).mockRejectedValueOnce(new Error('Connection lost'));
  await pickPhoto();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Change' })).toBeOnTheScreen();
  const [[firstRequest], [secondRequest]] = uploadFile.mock.calls;
  expect(secondRequest.fields.id).toBe(firstRequest.fields.id);
});

test('restores the previous photo when its replacement is cancelled', async () => {
  const uploadFile = renderForm(FormImageField, '/media/previous').mockImplementation(neverReply);
  await pickPhoto('Change');

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(uploadFile.mock.calls[0][0].signal.aborted).toBe(true);
  await waitFor(() => expect(onSave).toHaveBeenCalledWith('/media/previous'));
});

test('refuses a file above 50 MB without sending it', async () => {
  const asset = { uri: 'file:///tour.mp4', name: 'tour.mp4', size: 50 * 1024 * 1024 + 1 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] });
  const uploadFile = renderForm(FormFileField);

  await pressButton('Attachment');

  expect(await screen.findByText(/^Too large/)).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});

test.each([
  ['/media/1', `${TEST_API_URL}/media/1/content?signature=abc`],
  ['https://video.test/live.m3u8', 'https://video.test/live.m3u8'],
])('plays %s from %s', async (url, expectedUrl) => {
  stubApi({ 'POST /media/1/link': { url: '/media/1/content?signature=abc' } });
  const PlayerUrl = () => <Text>{useSignedUrl(url).data}</Text>;

  renderScreen(<PlayerUrl />);

  expect(await screen.findByText(expectedUrl)).toBeOnTheScreen();
});
