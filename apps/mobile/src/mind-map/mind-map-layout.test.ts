import fc from 'fast-check';

import { layOutMindMap, type Rectangle } from './mind-map-layout';

function createNode(id: string, parentId: string | null, label = id, order = 0) {
  return { id, parentId, label, order, recordingId: 'recording', startMs: null };
}

function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  const overlapsHorizontally =
    first.left < second.left + second.width && second.left < first.left + first.width;
  return (
    overlapsHorizontally &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

test('overlaps no two nodes of any tree', () => {
  const anyChild = fc.record({
    parentSeed: fc.nat(),
    label: fc.lorem({ maxCount: 25 }),
    isExpanded: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(anyChild, { maxLength: 40, size: 'max' }), (children) => {
      const nodes = [
        createNode('0', null),
        ...children.map(({ parentSeed, label }, index) =>
          createNode(`${index + 1}`, `${parentSeed % (index + 1)}`, label),
        ),
      ];
      const expandedIds = nodes
        .filter((_, index) => children[index - 1]?.isExpanded)
        .map((node) => node.id);

      const layouts = layOutMindMap(nodes, new Set(expandedIds));

      expect(
        layouts.filter((first) =>
          layouts.some((second) => first !== second && areOverlapping(first, second)),
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('stacks topics in spoken order', () => {
  const nodes = [
    createNode('root', null),
    createNode('b', 'root', 'Second', 1),
    createNode('a', 'root', 'First', 0),
  ];

  const topics = layOutMindMap(nodes, new Set()).filter((layout) => layout.depth === 1);

  expect(
    topics.sort((left, right) => left.top - right.top).map((layout) => layout.node.label),
  ).toEqual(['First', 'Second']);
});

test('limits the root to four lines', () => {
  const root = createNode('root', null, 'Long title '.repeat(7));

  expect(layOutMindMap([root], new Set())).toMatchObject([{ lineCount: 4 }]);
});
