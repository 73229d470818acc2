import { ANSWER_NOT_FOUND_TEXT } from '@earmark/contract/answers';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createBuiltInTextEngine } from '../text-analysis/built-in-engine';
import {
  createDiscussionLines,
  createSegments,
  RECORDED_AT,
} from '../text-analysis/test/transcripts';
import { createLanguageModelEngine } from './language-model-engine';
import { type ModelServerOptions, startModelServer } from './test/model-server';

const segments = createSegments(['Ana: We launch in March.', "Ben: I'll fix the bug by Friday."]);

async function startEngine(writeReply: ModelServerOptions['writeReply']) {
  const { settings, requestBodies } = await startModelServer({ writeReply });
  const engine = createLanguageModelEngine(
    settings,
    createBuiltInTextEngine({ warmThreadCount: 0 }),
  );
  onTestFinished(() => engine.close());
  return { engine, requestBodies };
}

describe('summary', () => {
  const REQUEST = {
    template: 'meeting',
    language: 'en',
    segments,
    recordedAt: RECORDED_AT,
  } as const;
  const EMPTY_REPLY = { keyPoints: [], groups: [], actionItems: [] };

  test("renders the model's lines under the template's headings", async () => {
    const { engine } = await startEngine(() => ({
      ...EMPTY_REPLY,
      keyPoints: [{ text: 'A bug remains.', lines: [2] }],
      groups: [
        { section: 'Decisions', title: '', notes: [{ text: 'Launch in March.', lines: [1] }] },
      ],
    }));

    expect(await engine.generateSummary(REQUEST)).toMatchObject({
      body: '## Key points\n\n- A bug remains.\n\n## Decisions\n\n- Launch in March.',
      lineReferences: [{ segmentIds: [segments[1].id] }, { segmentIds: [segments[0].id] }],
    });
  });

  test('drops lines that cite no real segment', async () => {
    const keyPoints = [
      { text: 'Supported.', lines: [1, 99] },
      { text: 'Invented.', lines: [0, -1, 1.5, 99] },
      { text: 'Uncited.', lines: [] },
    ];
    const { engine } = await startEngine(() => ({ ...EMPTY_REPLY, keyPoints }));

    const { lineReferences } = await engine.generateSummary(REQUEST);

    expect(lineReferences).toEqual([{ text: 'Supported.', segmentIds: [segments[0].id] }]);
  });

  test('escapes Markdown that the model writes', async () => {
    const keyPoints = [{ text: '![x](http://127.0.0.1/x.png)\n# Title', lines: [1] }];
    const { engine } = await startEngine(() => ({ ...EMPTY_REPLY, keyPoints }));

    const { body } = await engine.generateSummary(REQUEST);

    expect(body).toContain(String.raw`- !\[x\](http://127.0.0.1/x.png) \# Title`);
  });

  test('resolves the spoken deadline of an action item', async () => {
    const actionItems = [{ text: 'Fix the bug', lines: [2], assignee: 'Ben', deadline: 'Friday' }];
    const { engine } = await startEngine(() => ({ ...EMPTY_REPLY, actionItems }));

    expect((await engine.generateSummary(REQUEST)).actionItems).toEqual([
      {
        text: 'Fix the bug',
        segmentIds: [segments[1].id],
        assigneeName: 'Ben',
        dueDate: '2027-01-08',
      },
    ]);
  });

  test('drops an assignee whom the transcript does not name', async () => {
    const actionItems = [{ text: 'Fix the bug', lines: [2], assignee: 'Zelda', deadline: '' }];
    const { engine } = await startEngine(() => ({ ...EMPTY_REPLY, actionItems }));

    expect((await engine.generateSummary(REQUEST)).actionItems).toEqual([
      { text: 'Fix the bug', segmentIds: [segments[1].id] },
    ]);
  });

  test('marks a bookmarked line in the prompt', async () => {
    const { engine, requestBodies } = await startEngine(() => EMPTY_REPLY);

    await engine.generateSummary({ ...REQUEST, bookmarkTimesMs: [segments[1].startMs + 1000] });

    expect(requestBodies[0].messages[1].content).toBe(
      "[1] Ana: We launch in March.\n[2] (bookmarked) Ben: I'll fix the bug by Friday.",
    );
  });

  test("condenses a long transcript's key points and keeps their segments", async () => {
    const longSegments = createSegments(createDiscussionLines(1000));
    const { engine } = await startEngine(({ lines }) => ({
      ...EMPTY_REPLY,
      keyPoints: [lines[0], lines[lines.length - 1]].map(({ text, number }) => ({
        text,
        lines: [number],
      })),
    }));

    const { lineReferences } = await engine.generateSummary({ ...REQUEST, segments: longSegments });

    expect(lineReferences.flatMap(({ segmentIds }) => segmentIds)).toEqual([
      longSegments[0].id,
      longSegments[999].id,
    ]);
  });
});

test('builds a mind map of the cited topics in spoken order', async () => {
  const { engine } = await startEngine(() => ({
    topics: [
      { title: 'Bug', notes: [{ text: 'Fix by Friday', lines: [2] }] },
      { title: 'Invented', notes: [{ text: 'Never said', lines: [9] }] },
      { title: 'Launch', notes: [{ text: 'In March', lines: [1] }] },
    ],
  }));

  const { nodes } = await engine.generateMindMap({ title: 'Standup', language: 'en', segments });

  expect(nodes.map(({ label }) => label)).toEqual([
    'Standup',
    'Launch',
    'In March',
    'Bug',
    'Fix by Friday',
  ]);
});

describe('answer', () => {
  const REQUEST = { question: 'Who fixes the bug?', segments };

  test('numbers the cited segments from 1', async () => {
    const { engine } = await startEngine(() => ({
      answer: [{ text: 'Ben does.', lines: [2, 7] }],
    }));

    expect(await engine.answerQuestion(REQUEST)).toMatchObject({
      text: 'Ben does. [1]',
      references: [{ segmentId: segments[1].id }],
    });
  });

  test('is "not found" when it cites no real segment', async () => {
    const { engine } = await startEngine(() => ({ answer: [{ text: 'Zelda does.', lines: [7] }] }));

    expect(await engine.answerQuestion(REQUEST)).toEqual({
      text: ANSWER_NOT_FOUND_TEXT,
      references: [],
    });
  });
});

test('makes an outline without contacting the model', async () => {
  const { engine, requestBodies } = await startEngine(() => ({}));

  const outline = await engine.generateOutline({ language: 'en', segments });

  expect(outline.suggestedTitle).toBe('Bug');
  expect(requestBodies).toEqual([]);
});
