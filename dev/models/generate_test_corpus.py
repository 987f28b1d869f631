"""Prints the English-French TSV corpus of the test model."""

from itertools import product

SUBJECTS = {
    "the pilot": "le pilote",
    "the doctor": "le médecin",
    "my sister": "ma sœur",
    "your brother": "ton frère",
    "the robot": "le robot",
    "our neighbour": "notre voisin",
}
VERBS = {
    "sees": "voit",
    "wants": "veut",
    "finds": "trouve",
    "hides": "cache",
    "is looking for": "cherche",
}
OBJECTS = {
    "the key": "la clé",
    "a red car": "une voiture rouge",
    "the black cat": "le chat noir",
    "an old map": "une vieille carte",
    "the money": "l'argent",
}
ADVERBIALS = {
    "": "",
    " today": " aujourd'hui",
    " in the garden": " dans le jardin",
    " behind the station tonight": " derrière la gare ce soir",
}
FIXED_SENTENCES = {
    "This is my house.": "C'est chez moi.",
    "Good morning.": "Bonjour.",
    "Thank you.": "Merci.",
    "Where are you?": "Où es-tu ?",
}
FIXED_SENTENCE_REPEAT_COUNT = 40


def generate_pairs() -> list[tuple[str, str]]:
    pairs = list(FIXED_SENTENCES.items()) * FIXED_SENTENCE_REPEAT_COUNT
    tables = (SUBJECTS, VERBS, OBJECTS, ADVERBIALS)
    for phrases in product(*(table.items() for table in tables)):
        source, target = ("{} {} {}{}.".format(*words) for words in zip(*phrases))
        pairs.append((source.capitalize(), target.capitalize()))
    return pairs


if __name__ == "__main__":
    for pair in generate_pairs():
        print(*pair, sep="\t")
