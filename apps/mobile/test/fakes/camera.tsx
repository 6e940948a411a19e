import type { CameraViewProps } from 'expo-camera';
import { useEffect } from 'react';

type Permission = 'undetermined' | 'granted' | 'denied';

const CACHE = 'file:///cache/';

/** The camera, its permission prompt, and the photo library. */
export class FakeCamera {
  permission: Permission = 'undetermined';
  /** What the user says to the system's prompt. */
  answer: Permission = 'granted';
  /** Android asks once more after a first refusal; iOS never does. */
  asksAgain = false;
  prompts = 0;
  /** The codes in the photo that the user picks, or null if they cancel. */
  photo: string[] | Error | null = null;
  photoUri = `${CACHE}ImagePicker/photo.png`;
  deletedFiles: string[] = [];
  /** The props of the viewfinder, while one is mounted. */
  view: CameraViewProps | null = null;

  /** Reports one frame holding a QR code. */
  see(data: string) {
    this.view?.onBarcodeScanned?.({ type: 'qr', data } as never);
  }

  reset() {
    const { module, pickerModule, filesModule, ...fresh } = new FakeCamera();
    Object.assign(this, fresh);
  }

  private status() {
    const status = this.permission;
    const canAskAgain = status !== 'denied' || this.asksAgain;
    return { status, granted: status === 'granted', canAskAgain };
  }

  readonly module = {
    CameraView: viewfinderOf(this),
    Camera: {
      getCameraPermissionsAsync: async () => this.status(),
      requestCameraPermissionsAsync: async () => {
        if (this.permission !== 'granted' && this.status().canAskAgain) {
          this.prompts += 1;
          this.permission = this.answer;
        }
        return this.status();
      },
    },
    scanFromURLAsync: async () => {
      if (this.photo instanceof Error) throw this.photo;
      return (this.photo ?? []).map((data) => ({ type: 'qr', data }));
    },
  };

  readonly pickerModule = {
    launchImageLibraryAsync: async () =>
      this.photo
        ? { canceled: false, assets: [{ uri: this.photoUri }] }
        : { canceled: true, assets: null },
  };

  readonly filesModule = { Paths: { cache: { uri: CACHE } }, File: fileOf(this) };
}

function viewfinderOf(camera: FakeCamera) {
  return function CameraView(props: CameraViewProps) {
    useEffect(() => {
      camera.view = props;
      return () => void (camera.view = null);
    });
    return null;
  };
}

function fileOf(camera: FakeCamera) {
  return function File(uri: string) {
    return { delete: () => camera.deletedFiles.push(uri) };
  };
}
