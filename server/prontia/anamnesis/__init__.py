"""Medical history questionnaires and the clinical alerts derived from them."""
