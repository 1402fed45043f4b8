import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Dimensions, View } from 'react-native';

import { readReceipt } from '../domain/expenses/receipt';
import { askForCamera, Viewfinder, type Shutter } from './camera';
import { photoPickedEarlier, pickPhoto } from './gallery';
import { ImageViewer } from './imageViewer';
import { preparePhoto } from './photo';
import { recogniseText } from './recognition';

// Jest lets a factory name only what starts with "mock", types included.
type mockCameraProps = { onCameraReady(): void };
const mockRecognize = jest.fn<(uri: string) => Promise<unknown>>();
const mockPick = jest.fn<() => Promise<unknown>>();
const mockPermission = jest.fn<() => Promise<unknown>>();
const mockImages = { held: 0, saved: [] as { width: number; base64?: boolean }[] };

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  default: { recognize: mockRecognize },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { exists: !uri.includes('purged') };
  },
}));
// There is no function to ask for a permission here, because calling one fails once storage is blocked.
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: mockPick,
  getPendingResultAsync: mockPick,
}));
jest.mock('react-native-image-viewing', () => ({ __esModule: true, default: 'ImageView' }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: mockPermission },
  CameraView: class extends jest.requireActual<typeof import('react')>('react').Component<mockCameraProps> {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: 'file:///cache/shot.jpg' });
    render = () => null;
  },
}));
// A source named "4000x3000" is an image of that size. Its JPEG grows with its pixels and its quality.
jest.mock('expo-image-manipulator', () => {
  const held = <T,>(object: T) => (mockImages.held++, { ...object, release: () => void mockImages.held-- });
  const image = (width: number, height: number) =>
    held({
      width,
      height,
      async saveAsync({ compress, base64 }: { compress: number; base64?: boolean }) {
        mockImages.saved.push({ width, base64 });
        const bytes = Buffer.alloc(Math.round(width * height * compress * 0.25), 0xd8);
        return { uri: `file:///cache/${width}.jpg`, base64: base64 ? bytes.toString('base64') : undefined };
      },
    });
  const manipulate = (source: string | { width: number; height: number }) => {
    const [width = NaN, height = NaN] =
      typeof source === 'string' ? source.split('x').map(Number) : [source.width, source.height];
    const scaled = (to: number) => ({
      renderAsync: async () =>
        to ? image(to, (height * to) / width) : Promise.reject(new Error('Not an image')),
    });
    return held({ ...scaled(width), resize: (size: { width: number }) => scaled(size.width) });
  };
  return { ImageManipulator: { manipulate } };
});

beforeEach(() => {
  mockRecognize.mockReset();
  Object.assign(mockImages, { held: 0, saved: [] });
});

describe('recognition', () => {
  const block = (text: string, left: number, top: number) => ({
    lines: [{ text, frame: { left, top, width: 80, height: 20 } }],
  });

  it('pairs a label with its amount from another block, and takes lines with no frame', async () => {
    const labels = [block('TOTAL', 10, 100), block('CASH', 10, 130)];
    const amounts = [block('75.00', 400, 101), block('100.00', 400, 131)];
    mockRecognize.mockResolvedValue({
      blocks: [...labels, ...amounts, { lines: [{ text: 'Jan 14, 2027' }] }],
    });
    expect(readReceipt(await recogniseText('file:///a.jpg'))).toMatchObject({
      totalCentavos: 7500,
      date: '2027-01-14',
    });
  });

  it('rejects when ML Kit is not linked, and still takes the next scan', async () => {
    mockRecognize.mockImplementationOnce(() => {
      throw new Error('not linked');
    });
    mockRecognize.mockResolvedValue({ blocks: [] });
    await expect(recogniseText('file:///a.jpg')).rejects.toThrow('not linked');
    await expect(recogniseText('file:///b.jpg')).resolves.toEqual([]);
  });

  it.each(['content://media/1', 'file:///purged.jpg'])('never hands ML Kit %s', async (uri) => {
    await expect(recogniseText(uri)).rejects.toThrow('no such image');
    expect(mockRecognize).not.toHaveBeenCalled();
  });

  it('scans one image at a time', async () => {
    const steps: string[] = [];
    mockRecognize.mockImplementation(async (uri) => {
      steps.push(uri);
      await new Promise((resolve) => setTimeout(resolve));
      steps.push('done');
      return { blocks: [] };
    });
    await Promise.all([recogniseText('file:///a'), recogniseText('file:///b')]);
    expect(steps).toEqual(['file:///a', 'done', 'file:///b', 'done']);
  });
});

describe('preparing a photo', () => {
  it('brings a camera photo down to about 150 KB, and frees every image', async () => {
    const { bytes, uri } = await preparePhoto('3000x4000');
    expect(bytes.length).toBeGreaterThan(100_000);
    expect(bytes.length).toBeLessThan(165_000);
    expect(bytes[0]).toBe(0xd8);
    expect(uri).toBe('file:///cache/1732.jpg');
    expect(mockImages.held).toBe(0);
  });

  it('encodes a small image afresh without enlarging it', async () => {
    await preparePhoto('400x600');
    expect(mockImages.saved.map(({ width }) => width)).toEqual([400, 400]);
  });

  it('rejects a file that is not an image', async () => {
    await expect(preparePhoto('notes.txt')).rejects.toThrow('Not an image');
    expect(mockImages.held).toBe(0);
  });
});

describe('the gallery', () => {
  it('gives the photo, or nothing when the user cancels', async () => {
    mockPick.mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///a.heic' }] });
    mockPick.mockResolvedValueOnce({ canceled: true, assets: null });
    expect([await pickPhoto(), await pickPhoto()]).toEqual(['file:///a.heic', undefined]);
  });

  it.each([
    [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, 'file:///a.jpg'],
    [{ code: 'ERR', message: 'Failed' }, undefined],
    [null, undefined],
  ])('reads %j, left by a pick that outlived the app', async (pending, uri) => {
    mockPick.mockResolvedValueOnce(pending);
    expect(await photoPickedEarlier()).toBe(uri);
  });
});

describe('the camera', () => {
  it('reports a refusal', async () => {
    mockPermission.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    expect(await askForCamera()).toBe(false);
  });

  it('takes a photo once it is ready', async () => {
    const [shutter, onReady] = [createRef<Shutter>(), jest.fn()];
    render(<Viewfinder ref={shutter} onReady={onReady} onFailure={jest.fn()} />);
    await act(async () => undefined);
    expect(onReady).toHaveBeenCalled();
    expect(await shutter.current!.takePhoto()).toBe('file:///cache/shot.jpg');
  });
});

it('shows the whole image after the tablet is turned', async () => {
  render(<ImageViewer uri="file:///a.jpg" label="Receipt" header={<View />} onClose={jest.fn()} />);
  await act(async () => undefined);
  expect(screen.toJSON()).toMatchObject({ type: 'ImageView' });
  const { width, height, ...rest } = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...rest, width: height, height: width } }));
  expect(screen.UNSAFE_getByProps({ resizeMode: 'contain' }).props.source).toEqual({ uri: 'file:///a.jpg' });
});
