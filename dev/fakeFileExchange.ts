import type { FileExchange, PickedFile, TextFile } from "@/services/fileExchange";

export type FakeFileExchangeState = "working" | "failing";

export interface FakeFileExchange extends FileExchange {
  /** Every file shared so far, oldest first. */
  sharedFiles: TextFile[];
  /** Sets the file that `pickFile` returns. */
  setPickedFile(fileName: string, text: string, sizeBytes?: number): void;
  getState(): FakeFileExchangeState;
  setState(state: FakeFileExchangeState): void;
}

/** Records shared files, and forwards each call to `delegate` if there is one. */
export function createFakeFileExchange(delegate?: FileExchange): FakeFileExchange {
  const sharedFiles: TextFile[] = [];
  let pickedFile: PickedFile | null = null;
  let state: FakeFileExchangeState = "working";

  function assertWorking(): void {
    if (state === "failing") throw new Error('The fake file exchange is in the state "failing"');
  }

  return {
    sharedFiles,
    async shareFile(file) {
      assertWorking();
      sharedFiles.push(file);
      await delegate?.shareFile(file);
    },
    async pickFile() {
      assertWorking();
      return pickedFile ?? delegate?.pickFile() ?? null;
    },
    setPickedFile(fileName, text, sizeBytes = text.length) {
      pickedFile = { fileName, sizeBytes, readText: async () => text };
    },
    getState: () => state,
    setState(nextState) {
      state = nextState;
    },
  };
}
