import unicodedata

from pydantic import TypeAdapter

from bydusk.fields import MAX_NOTE_LENGTH, OptionalNote, normalize_text


def test_oversized_run_of_combining_marks_is_not_normalized():
    text = "a" + "\N{COMBINING ACUTE ACCENT}" * 2000 + "\N{COMBINING GRAVE ACCENT BELOW}" * 2000

    assert normalize_text(text) == text


def test_longest_note_is_accepted_in_fully_decomposed_form():
    note = "\N{GREEK SMALL LETTER ALPHA WITH PSILI AND VARIA AND YPOGEGRAMMENI}" * MAX_NOTE_LENGTH

    assert TypeAdapter(OptionalNote).validate_python(unicodedata.normalize("NFD", note)) == note
