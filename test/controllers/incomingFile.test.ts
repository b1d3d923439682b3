import { readFileText } from '../../src/controllers/incomingFile';

test('an oversized file is refused without being read', async () => {
  const file = { name: 'a.csv', size: 21 * 1024 * 1024, readBytes: jest.fn() };
  await expect(readFileText(file, 'not UTF-8')).rejects.toThrow('larger than 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each(['latin1', 'utf16le'])('%s text is refused', async (encoding) => {
  const file = {
    name: 'a.csv',
    size: 10,
    readBytes: async () => Buffer.from('\ufeffGröße', encoding),
  };
  await expect(readFileText(file, 'not UTF-8')).rejects.toThrow('not UTF-8');
});
