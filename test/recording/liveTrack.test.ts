import { startRecordingFor } from "./recordingSupport";

const SECONDS_PER_CHUNK = 512;

it("joins the tail to the end of the sealed line", async () => {
  const { recorder } = await startRecordingFor(SECONDS_PER_CHUNK + 20);

  const { sealedLines, tailLines } = recorder.liveLines.get();

  expect(tailLines[0]).toHaveLength(10);
  expect(sealedLines.at(-1).at(-1)).toEqual(tailLines[0][0].map((value) => expect.closeTo(value, 5)));
});

it("keeps the sealed lines' identity while the tail grows", async () => {
  const { phone, recorder } = await startRecordingFor(SECONDS_PER_CHUNK + 20);
  const { sealedLines } = recorder.liveLines.get();

  await phone.runFor(20);

  expect(recorder.liveLines.get().sealedLines).toBe(sealedLines);
});

it("restores the lines after a relaunch", async () => {
  const { phone } = await startRecordingFor(SECONDS_PER_CHUNK + 20);

  const { recorder } = await phone.launch();

  expect(recorder.liveLines.get()).toMatchObject({ sealedLines: { length: 1 }, tailLines: [{ length: 10 }] });
});

it("clears the lines when the track is finished", async () => {
  const { recorder } = await startRecordingFor(20);

  await recorder.stopRecording();

  expect(recorder.liveLines.get()).toEqual({ sealedLines: [], tailLines: [] });
});
