"""Trains a small model with Marian, packs it like an OPUS-MT release and records Marian's greedy output.

Usage: reference.py OUTPUT_DIRECTORY
"""

import json
import os
import random
import sys
import zipfile
from pathlib import Path

import _pymarian
import sentencepiece

WEIGHTS_NAME = "opus.spm32k-spm32k.transformer.model1.npz"
VOCABULARY_NAME = "opus.spm32k-spm32k.vocab.yml"
TARGET_TOKENS = [">>fra<<", ">>por<<"]

# Each row is English, French, Portuguese.
NOUNS = [
    ("cat", "chat", "gato"), ("dog", "chien", "cão"), ("king", "roi", "rei"), ("book", "livre", "livro"),
    ("horse", "cheval", "cavalo"), ("boy", "garçon", "menino"), ("doctor", "médecin", "médico"),
    ("castle", "château", "castelo"), ("brother", "frère", "irmão"), ("garden", "jardin", "jardim"),
]
ADJECTIVES = [
    ("red", "rouge", "vermelho"), ("black", "noir", "preto"), ("sad", "triste", "triste"),
    ("famous", "célèbre", "famoso"), ("tired", "fatigué", "cansado"), ("strange", "étrange", "estranho"),
]
VERBS = [
    ("sees", "voit", "vê"), ("finds", "trouve", "encontra"), ("draws", "dessine", "desenha"),
    ("doesn't forget", "n'oublie pas", "não esquece"),
]
CONJUNCTIONS = [(" and ", " et ", " e "), (", but ", ", mais ", ", mas "), (": ", " : ", ": ")]
FRAMES = [("{}.", "{}.", "{}."), ("{}?", "{} ?", "{}?"), ('"{}!"', '"{} !"', '"{}!"')]

# Out-of-domain inputs give flat output distributions, in which a small numerical error changes a token.
OUT_OF_DOMAIN_SENTENCES = [
    "a", "king king king", "It was the best of times, it was the worst of times.", "the ﬁrst ｃａｔ… sleeps",
    "Chapter 12: 日本語 and 😀😀 emoji", "  the   cafe\u0301\u00a0door  ", "the </s> dog <unk> >>por<< cat",
    "a brother finds forgotten books and tired horses in strange black gardens",
]


def generate_clause():
    subject, direct_object = random.sample(NOUNS, 2)
    adjective, verb = random.choice(ADJECTIVES), random.choice(VERBS)
    return [
        f"the {adjective[0]} {subject[0]} {verb[0]} the {direct_object[0]}",
        f"le {subject[1]} {adjective[1]} {verb[1]} le {direct_object[1]}",
        f"o {subject[2]} {adjective[2]} {verb[2]} o {direct_object[2]}",
    ]


def generate_sentence():
    texts = generate_clause()
    if random.random() < 0.3:
        texts = map("".join, zip(texts, random.choice(CONJUNCTIONS), generate_clause()))
    return [frame.format(text) for frame, text in zip(random.choice(FRAMES), texts)]


def train_tokenizer(file_name, sentences, piece_count):
    with open(file_name, "wb") as model_file:
        sentencepiece.SentencePieceTrainer.train(
            sentence_iterator=iter(sentences), model_writer=model_file, vocab_size=piece_count,
            hard_vocab_limit=False, character_coverage=1.0, minloglevel=2,
        )
    return sentencepiece.SentencePieceProcessor(model_file=file_name)


def train_model():
    """Uses the architecture options of OPUS-MT-train with smaller dimensions. Returns the source tokenizer."""
    corpus = [generate_sentence() for _ in range(8000)]
    source_tokenizer = train_tokenizer("source.spm", [row[0] for row in corpus], 64)
    target_tokenizer = train_tokenizer("target.spm", [text for row in corpus for text in row[1:]], 112)
    source_lines, target_lines = [], []
    for english, *translations in corpus:
        for target_token, translation in zip(TARGET_TOKENS, translations):
            source_lines.append(" ".join([target_token, *source_tokenizer.encode(english, out_type=str)]))
            target_lines.append(" ".join(target_tokenizer.encode(translation, out_type=str)))
    Path("train.source").write_text("\n".join(source_lines) + "\n", encoding="utf-8")
    Path("train.target").write_text("\n".join(target_lines) + "\n", encoding="utf-8")
    _pymarian.Trainer(
        f"--model {WEIGHTS_NAME} --vocabs {VOCABULARY_NAME} {VOCABULARY_NAME} --type transformer"
        " --train-sets train.source train.target --tied-embeddings-all --transformer-postprocess-emb d"
        " --transformer-postprocess dan --enc-depth 2 --dec-depth 3 --transformer-heads 4 --dim-emb 48"
        " --transformer-dim-ffn 96 --mini-batch 24 --learn-rate 0.004 --lr-warmup 100 --after 600u"
        " --lr-decay-inv-sqrt 200 --cpu-threads 1 --workspace 256 --seed 1 --overwrite --quiet"
    ).train()
    return source_tokenizer


def write_archive():
    with zipfile.ZipFile("model.zip", "w", zipfile.ZIP_DEFLATED) as archive:
        for name in [WEIGHTS_NAME, VOCABULARY_NAME, "source.spm", "target.spm"]:
            archive.write(name)
        archive.write(f"{WEIGHTS_NAME}.decoder.yml", "decoder.yml")


def write_expected_output(source_tokenizer):
    translator = _pymarian.Translator(
        f"--models {WEIGHTS_NAME} --vocabs {VOCABULARY_NAME} {VOCABULARY_NAME} --beam-size 1"
        " --max-length-factor 10 --cpu-threads 1 --quiet"
    )

    def create_cases(sentences):
        cases = []
        for text in sentences:
            pieces = source_tokenizer.encode(text, out_type=str)
            outputs = {token: translator.translate(" ".join([token, *pieces])) for token in TARGET_TOKENS}
            translations = {
                token: " ".join(output.replace(" ", "").replace("▁", " ").split())
                for token, output in outputs.items()
            }
            cases.append({"text": text, "pieces": pieces, "translations": translations})
        return cases

    expected_output = {
        "inDomain": create_cases(generate_sentence()[0] for _ in range(200)),
        "outOfDomain": create_cases(OUT_OF_DOMAIN_SENTENCES),
    }
    Path("expected.json").write_text(json.dumps(expected_output))


if __name__ == "__main__":
    os.chdir(sys.argv[1])
    random.seed(1)
    tokenizer = train_model()
    write_archive()
    write_expected_output(tokenizer)
