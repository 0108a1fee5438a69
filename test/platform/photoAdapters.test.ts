import { Camera, type PermissionResponse } from "expo-camera";
import { type ImagePickerAsset, launchImageLibraryAsync } from "expo-image-picker";

import { createPhotoAdapters } from "@/platform/photos/createPhotoAdapters";

jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));

function pickAsset(asset: Partial<ImagePickerAsset>) {
  const assets = [{ uri: "file:///cache/a.jpg", width: 4, height: 3, ...asset }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return createPhotoAdapters().photoCapture.pickPhotos();
}

it("asks the picker for the options that convert HEIC to JPEG", async () => {
  await pickAsset({});

  const [options] = jest.mocked(launchImageLibraryAsync).mock.lastCall ?? [];
  expect(options?.preferredAssetRepresentationMode).toBe("compatible");
  expect(options?.quality).toBeLessThan(1);
});

it("takes the extension from the converted file", async () => {
  const photos = await pickAsset({
    uri: "file:///cache/a.jpeg",
    fileName: "IMG_1.HEIC",
    mimeType: "image/heic",
  });

  expect(photos).toEqual([{ content: "file:///cache/a.jpeg", extension: "jpg" }]);
});

it("reads the EXIF time as local time", async () => {
  const photos = await pickAsset({ exif: { DateTimeOriginal: "2027:01:09 06:42:00" } });

  expect(photos).toMatchObject([{ takenAt: new Date(2027, 0, 9, 6, 42).getTime() }]);
});

it("returns no photos when the picker is cancelled", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoAdapters().photoCapture.pickPhotos()).toEqual([]);
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("maps the camera permission %j to %s", async (response, expectedPermission) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await createPhotoAdapters().photoCapture.requestCameraPermission()).toBe(expectedPermission);
});
