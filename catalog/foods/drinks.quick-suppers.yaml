# Spirits
ouzo: { en: ["ouzo"], tr: ["uzo"], de: ["Ouzo"], units: [ml, tbsp], flags: [alcohol] }
