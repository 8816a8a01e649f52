import { buildDecoderGraph, buildEncoderGraph } from '@/books/translation/graphs';
import {
  NPY_HEADER_MAX_LENGTH,
  parseDecoderConfig,
  parseModelConfig,
  parseNpyHeader,
  parseSentencePieceModel,
  parseVocabulary,
  type ModelConfig,
  type NpyHeader,
} from '@/books/translation/modelFiles';
import { END_TOKEN, UNKNOWN_TOKEN } from '@/books/translation/tokenizer';
import { TransformerBuilder } from '@/books/translation/transformerBuilder';
import { getAdapter } from '@/services/device';
import { readFileBytes } from '@/services/readFileBytes';

import { getModelPaths, type ModelDescription } from './loadModel';

const DECODER_CONFIG_NAME = 'decoder.yml';
const SOURCE_PIECES_NAME = 'source.spm';
const MODEL_CONFIG_NAME = 'special:model.yml.npy';

export async function readNpyHeaders(directory: string): Promise<Map<string, NpyHeader>> {
  const files = getAdapter('files');
  const headers = new Map<string, NpyHeader>();
  for (const { name } of await files.listDirectory(directory)) {
    if (!name.endsWith('.npy')) continue;
    headers.set(
      name,
      parseNpyHeader(await files.readBytes(`${directory}/${name}`, 0, NPY_HEADER_MAX_LENGTH)),
    );
  }
  return headers;
}

export async function readModelConfig(directory: string): Promise<ModelConfig> {
  const bytes = await readFileBytes(`${directory}/${MODEL_CONFIG_NAME}`);
  return parseModelConfig(bytes.subarray(parseNpyHeader(bytes).dataOffset));
}

/**
 * Converts an OPUS-MT archive to a model directory, and deletes the archive. The weights are an `.npz` file,
 * which is itself a ZIP archive. Extracting it aligns each array, and no weight passes through JavaScript.
 */
export async function convertArchive(
  archivePath: string,
  outputDirectory: string,
  targetTokens: readonly string[],
): Promise<void> {
  const files = getAdapter('files');
  const archives = getAdapter('archives');
  const inputDirectory = `${archivePath}.entries`;
  await archives.extractEntries(archivePath, inputDirectory, [DECODER_CONFIG_NAME, SOURCE_PIECES_NAME]);
  const { weightsName, vocabularyName } = parseDecoderConfig(
    await files.readText(`${inputDirectory}/${DECODER_CONFIG_NAME}`),
  );
  await archives.extractEntries(archivePath, inputDirectory, [weightsName, vocabularyName]);
  // Deleting the archive first keeps the peak usage at twice the model's size.
  await files.deletePath(archivePath);
  await files.deletePath(outputDirectory);
  await archives.extractEntries(`${inputDirectory}/${weightsName}`, outputDirectory);

  const tokens = parseVocabulary(await files.readText(`${inputDirectory}/${vocabularyName}`));
  const missingToken = [END_TOKEN, UNKNOWN_TOKEN, ...targetTokens].find((token) => !tokens.includes(token));
  if (missingToken) throw new Error(`Vocabulary ${vocabularyName} has no token "${missingToken}"`);
  const pieces = parseSentencePieceModel(await readFileBytes(`${inputDirectory}/${SOURCE_PIECES_NAME}`));
  await files.deletePath(inputDirectory);

  const config = await readModelConfig(outputDirectory);
  const headers = await readNpyHeaders(outputDirectory);
  const encoder = new TransformerBuilder(config, headers);
  const decoder = new TransformerBuilder(config, headers);
  buildEncoderGraph(encoder);
  buildDecoderGraph(decoder, tokens.indexOf(UNKNOWN_TOKEN));
  const description: ModelDescription = {
    embeddingSize: config.embeddingSize,
    encoderWeightNames: encoder.weightFileNames,
    decoderWeightNames: decoder.weightFileNames,
    pieces,
    tokens,
  };
  const paths = getModelPaths(outputDirectory);
  await files.writeFile(paths.encoder, encoder.encodeModel());
  await files.writeFile(paths.decoder, decoder.encodeModel());
  await files.writeFile(paths.description, JSON.stringify(description));
}
