# Fried tofu
