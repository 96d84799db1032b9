"""Runs the reply guard for `npm run evaluate`: a JSON list of texts in, a JSON list of booleans out."""

import json
import sys

from tailboard.companion.reply_guard import contains_clinical_advice

if __name__ == "__main__":
    json.dump([contains_clinical_advice(text) for text in json.load(sys.stdin)], sys.stdout)
