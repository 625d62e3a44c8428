import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { Text } from "react-native";

import { VirtualList } from "@/components/VirtualList";

// Rows 0 to 7 fill the mocked viewport. Row 10 is mounted below it.
const ROW_HEIGHT = 100;

function renderRow({ item }) {
  return <Text testID="row">{item}</Text>;
}

/** Mounts the rows "old 0" to "old 99". `commits` receives the rows' text after each later commit. */
function renderList() {
  const commits: string[][] = [];
  let isRecording = false;
  function recordCommit() {
    if (isRecording) commits.push(screen.getAllByTestId("row").map((row) => row.props.children));
  }
  const createList = (prefix: string, length = 100) => (
    <Profiler id="list" onRender={recordCommit}>
      <VirtualList
        testID="list"
        data={Array.from({ length }, (_, index) => `${prefix} ${index}`)}
        renderItem={renderRow}
      />
    </Profiler>
  );
  render(createList("old"));
  // FlashList mounts offscreen rows only from its second render.
  screen.rerender(createList("old"));
  isRecording = true;
  const replaceRows = (rowCount?: number) =>
    act(async () => screen.rerender(createList("new", rowCount)));
  return { commits, replaceRows };
}

async function scrollToRow(index: number) {
  const nativeEvent = { contentOffset: { x: 0, y: index * ROW_HEIGHT } };
  await act(async () => fireEvent.scroll(screen.getByTestId("list"), { nativeEvent }));
}

test("commits visible rows before offscreen rows", async () => {
  const { commits, replaceRows } = renderList();

  await replaceRows();

  expect(commits[0]).toEqual(expect.arrayContaining(["new 0", "new 7", "old 10"]));
});

test("updates offscreen rows without a scroll", async () => {
  const { replaceRows } = renderList();

  await replaceRows();

  expect(screen.getByText("new 10")).toBeOnTheScreen();
  expect(screen.queryByText(/^old/)).not.toBeOnTheScreen();
});

test("removes rows past the end of shorter data in the first commit", async () => {
  const { commits, replaceRows } = renderList();

  await replaceRows(2);

  expect(commits[0]).toEqual(["new 0", "new 1"]);
});

test.each([2, 4])(
  "defers no row when data shrinks to three rows while scrolled to row %d",
  async (index) => {
    const { commits, replaceRows } = renderList();
    await scrollToRow(index);

    await replaceRows(3);

    expect(commits.find((rows) => rows.length <= 3)?.sort()).toEqual(["new 0", "new 1", "new 2"]);
  },
);

test("commits recycled offscreen rows without deferral", async () => {
  const { commits } = renderList();

  await scrollToRow(40);

  expect(commits[0]).toEqual(expect.arrayContaining(["old 40", "old 49"]));
});
